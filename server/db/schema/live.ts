import { pgTable } from "drizzle-orm/pg-core";
import { arrivalOrder, bytes, stamp } from "./columns";

/** Socket.IO's PostgreSQL adapter passes messages that are too long for NOTIFY through this table. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: arrivalOrder().primaryKey(),
  createdAt: stamp(),
  payload: bytes(),
});
