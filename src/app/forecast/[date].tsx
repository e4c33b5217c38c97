export { DayScreen as default } from "@/forecast/components/DayScreen";
