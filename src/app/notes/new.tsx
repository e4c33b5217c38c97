export { NewNoteScreen as default } from "@/features/notes/components/NoteScreens";
