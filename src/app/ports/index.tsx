export { PortsScreen as default } from "@/features/ports/components/PortsScreen";
