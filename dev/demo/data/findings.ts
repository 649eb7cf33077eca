import type {RecommendationKind} from '@keelmark/core';

import type {Topic} from './checklists';

export interface Finding {
  kind: RecommendationKind;
  text: string;
  /** The checklist question that is answered "no" on the visit that raises the finding. */
  topic?: Topic;
}

export const FINDINGS = {
  hatchCovers: {
    kind: 'recommendation',
    topic: 'closures',
    text: 'No. 3 hatch cover leaks at the cross joint under hose test. Rubber packing and compression bar to be renewed and the cover retested.',
  },
  airPipes: {
    kind: 'recommendation',
    topic: 'airPipes',
    text: 'Air pipe heads of no. 2 water ballast tanks, port and starboard, are wasted and temporarily repaired. To be renewed with an approved type.',
  },
  shellCrack: {
    kind: 'recommendation',
    topic: 'shellPlating',
    text: 'Side shell cracked in way of no. 1 hold, starboard, frames 112 to 115, and temporarily repaired with a doubler. To be cropped and renewed.',
  },
  shellIndent: {
    kind: 'recommendation',
    topic: 'shellPlating',
    text: 'Sheer strake set in by about 35 mm, port side, frames 64 to 68, after contact with a fender. To be repaired at the next dry-docking.',
  },
  firePump: {
    kind: 'recommendation',
    topic: 'firePump',
    text: 'Priming unit of the emergency fire pump is defective, and a portable unit is fitted. To be renewed and the pump tested in the lightest seagoing condition.',
  },
  generator: {
    kind: 'recommendation',
    topic: 'generators',
    text: 'No. 3 generator is out of service after a crankpin bearing failure. To be repaired to the maker’s instructions and load tested. Two generators cover the sea load.',
  },
  windlass: {
    kind: 'recommendation',
    topic: 'anchoring',
    text: 'Brake lining of the port windlass is worn close to the maker’s limit. To be renewed and the brake tested.',
  },
  epirb: {
    kind: 'memorandum',
    topic: 'radio',
    text: 'No approved radio technician was available to test the EPIRB and the MF/HF installation. The Safety Radio survey is to be completed within its window.',
  },
  coating: {
    kind: 'memorandum',
    topic: 'ballastTanks',
    text: 'Coating of the fore peak tank is rated poor. The tank is to be examined internally at each annual survey.',
  },
  powerLimit: {
    kind: 'memorandum',
    text: 'An overridable engine power limitation is fitted to meet the required EEXI. Every use of the reserve is to be recorded in the onboard management manual.',
  },
  shaftMonitoring: {
    kind: 'memorandum',
    text: 'The propeller shaft is under condition monitoring. Stern tube oil is to be analysed every six months and the results kept on board.',
  },
} satisfies Record<string, Finding>;
