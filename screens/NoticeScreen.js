import { Notice } from "../components/NoticeScreen/Notice";

export function NoticeScreen() {
  return <Notice />;
}
