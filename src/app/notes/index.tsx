export { NotesScreen as default } from "@/notes/components/NotesScreen";
