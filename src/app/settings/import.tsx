export { ImportScreen as default } from "@/backup/components/ImportScreen";
