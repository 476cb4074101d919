import uuid from "react-native-uuid";

import { activatePreset } from "../../counter/counter";
import {
  appendPreset,
  editPreset,
  removePreset,
  reorderPresets,
} from "../../counter/presets";
import { updateCounter } from "../updateCounter";

export function createPresetActions(stores) {
  function updatePresets(rule) {
    stores.presets.setState(({ presets }) => ({ presets: rule(presets) }));
  }

  function isActivePreset(id) {
    return stores.counter.getState().activePresetId === id;
  }

  function selectPreset(preset) {
    updateCounter(stores, (counter) => activatePreset(counter, preset));
  }

  return {
    selectPreset,

    createPreset({ label, target }) {
      updatePresets((presets) =>
        appendPreset(presets, { id: uuid.v4(), label, target }, Date.now()),
      );
    },

    updatePreset(preset) {
      updatePresets((presets) => editPreset(presets, preset, Date.now()));
      if (isActivePreset(preset.id)) selectPreset(preset);
    },

    deletePreset(id) {
      updatePresets((presets) => removePreset(presets, id));
      if (isActivePreset(id)) {
        updateCounter(stores, (counter) => ({
          ...counter,
          activePresetId: null,
        }));
      }
    },

    movePreset(id, offset) {
      updatePresets((presets) => reorderPresets(presets, id, offset));
    },
  };
}
