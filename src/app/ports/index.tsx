export { PortsScreen as default } from "@/ports/components/PortsScreen";
