export { PortEditorScreen as default } from "@/features/editor/components/PortEditorScreen";
