import { Tips } from "../components/TipsScreen/Tips";

export function TipsScreen() {
  return <Tips />;
}
