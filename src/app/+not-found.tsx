export { UnknownLinkScreen as default } from "@/shell/FailureScreens";
