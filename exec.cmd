@rem Scripts in package.json start servers with `exec`, or the shell would keep signals from them.
@rem Windows has no such command, and finds this file in its place.
@%*
