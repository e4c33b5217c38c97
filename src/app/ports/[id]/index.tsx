export { PortEditorScreen as default } from "@/editor/components/PortEditorScreen";
