export { EditNoteScreen as default } from "@/features/notes/components/NoteScreens";
