export { JoinForm as default } from "@/components/groups/entry/JoinForm";
