import { MicrophoneTest } from "../components/MicrophoneTestScreen/MicrophoneTest";

export function MicrophoneTestScreen() {
  return <MicrophoneTest />;
}
