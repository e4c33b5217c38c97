export { NewNoteScreen as default } from "@/notes/components/NewNoteScreen";
