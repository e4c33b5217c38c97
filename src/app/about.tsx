export { AboutScreen as default } from "@/features/stations/components/AboutScreen";
