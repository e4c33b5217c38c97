export { ReportScreen as default } from "@/features/editor/match/components/ReportScreen";
