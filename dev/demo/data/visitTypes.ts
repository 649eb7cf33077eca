import type {CycleKind} from '@keelmark/core';

import {AUDIT_CHECKLISTS, SURVEY_CHECKLISTS, type ChecklistTemplate} from './checklists';

export interface VisitType {
  title: string;
  creditedKinds: CycleKind[];
  checklists: ChecklistTemplate[];
  /** The work that the narrative report lists. */
  scope: string[];
}

const ANNUAL_VISIT: VisitType = {
  title: 'Annual survey',
  creditedKinds: ['annual'],
  checklists: SURVEY_CHECKLISTS,
  scope: [
    'Weather decks, closing appliances and the shell above the waterline were examined afloat.',
    'The machinery spaces were examined, and the steering gear and emergency generator were run.',
    'Fire-fighting and life-saving appliances were checked against the record of equipment.',
    'The oil record book and bunker delivery notes were reviewed.',
  ],
};

const SECOND_ANNUAL_VISIT: VisitType = {
  ...ANNUAL_VISIT,
  title: 'Annual and statutory intermediate survey',
  creditedKinds: ['annual', 'statutory_intermediate'],
};

const INTERMEDIATE_VISIT: VisitType = {
  title: 'Intermediate and bottom survey',
  creditedKinds: ['annual', 'class_intermediate', 'bottom'],
  checklists: SURVEY_CHECKLISTS,
  scope: [
    'The bottom plating, sea chests, rudder and propeller were examined in dry dock.',
    'Representative ballast tanks were examined internally, with gauging of suspect areas.',
    'Rudder bearing clearances and stern tube wear-down were within the makers’ limits.',
    'All items of the annual survey were covered.',
  ],
};

const AUDIT_VISIT: VisitType = {
  title: 'ISM, ISPS and MLC audit',
  creditedKinds: ['audit_intermediate'],
  checklists: AUDIT_CHECKLISTS,
  scope: [
    'The master, the chief engineer and a sample of the crew were interviewed.',
    'A fire drill and an abandon ship drill were witnessed.',
    'Employment agreements, wage accounts and records of hours of rest were sampled.',
  ],
};

export const RENEWAL_VISIT: VisitType = {
  title: 'Renewal survey',
  creditedKinds: ['renewal', 'bottom', 'annual'],
  checklists: SURVEY_CHECKLISTS,
  scope: [
    'The hull was examined in dry dock, and the anchors and chain cables were ranged and gauged.',
    'All cargo and ballast spaces were examined, with close-up survey and thickness measurement.',
    'Sea valves were opened up, and tank boundaries were tested under a head of water.',
    'The main and auxiliary machinery was tried under working conditions after undocking.',
  ],
};

/** The visits of one cycle. Each takes place `leadDays` before the cycle is `month` months old. */
export const CYCLE_VISITS = [
  {month: 0, leadDays: 9, type: RENEWAL_VISIT},
  {month: 12, leadDays: 24, type: ANNUAL_VISIT},
  {month: 24, leadDays: 13, type: SECOND_ANNUAL_VISIT},
  {month: 30, leadDays: 4, type: AUDIT_VISIT},
  {month: 36, leadDays: 41, type: INTERMEDIATE_VISIT},
  {month: 48, leadDays: 17, type: ANNUAL_VISIT},
];

export const PORT_STATIONS = [
  {port: 'Rotterdam', surveyorCode: 'RTM-014'},
  {port: 'Singapore', surveyorCode: 'SIN-032'},
  {port: 'Houston', surveyorCode: 'HOU-007'},
  {port: 'Algeciras', surveyorCode: 'ALG-003'},
  {port: 'Busan', surveyorCode: 'PUS-021'},
  {port: 'Antwerp', surveyorCode: 'ANR-009'},
  {port: 'Santos', surveyorCode: 'SSZ-002'},
  {port: 'Piraeus', surveyorCode: 'PIR-018'},
  {port: 'Durban', surveyorCode: 'DUR-005'},
];

export const DRY_DOCK_STATIONS = [
  {port: 'Tuzla', surveyorCode: 'TUZ-011'},
  {port: 'Zhoushan', surveyorCode: 'ZOS-026'},
  {port: 'Dubai', surveyorCode: 'DXB-008'},
  {port: 'Setúbal', surveyorCode: 'SET-004'},
  {port: 'Las Palmas', surveyorCode: 'LPA-006'},
];
