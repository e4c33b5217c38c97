export { DayScreen as default } from "@/features/forecast/components/DayScreen";
