export { ResultScreen as default } from "@/features/stations/components/ResultScreen";
