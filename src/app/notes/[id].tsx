export { EditNoteScreen as default } from "@/notes/components/EditNoteScreen";
