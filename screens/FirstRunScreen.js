import { FirstRunNotice } from "../components/NoticeScreen/Notice";

export function FirstRunScreen() {
  return <FirstRunNotice />;
}
