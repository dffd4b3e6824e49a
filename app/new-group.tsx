export { NewGroupForm as default } from "@/components/groups/entry/NewGroupForm";
