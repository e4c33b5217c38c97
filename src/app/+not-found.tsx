export { UnknownLinkScreen as default } from "@/shell/components/UnknownLinkScreen";
