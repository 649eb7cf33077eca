export const QUESTIONS = {
  shellPlating: 'Are the shell and deck plating free of damage and substantial corrosion?',
  closures: 'Are hatch covers, doors and their gaskets weathertight?',
  airPipes: 'Are air pipes, ventilators and their closing devices in good condition?',
  anchoring: 'Is the anchoring and mooring equipment complete and in working order?',
  ballastTanks: 'Is the coating of the ballast tanks examined in good condition?',
  loadLineMarks: 'Are the load line marks correctly placed and legible?',
  timberFittings: 'Are the fittings for timber deck cargo in good condition?',
  steering: 'Did the main and emergency steering gear pass their tests?',
  generators: 'Do all generators take load, with their protective devices working?',
  bilgeSystem: 'Are the bilge pumps and high-level alarms working?',
  separator: 'Do the oily water separator and its 15 ppm alarm work?',
  scrubber: 'Is the exhaust gas cleaning system monitored as its manual requires?',
  lifeboats: 'Were the survival craft and their launching appliances serviced and tested?',
  firePump: 'Does the emergency fire pump deliver two jets at the required pressure?',
  fireDampers: 'Do fire dampers and quick-closing valves operate from their remote positions?',
  radio: 'Have the EPIRB and the GMDSS installation passed their annual tests?',
  drills: 'Are emergency drills held and recorded as planned?',
  maintenance: 'Is the maintenance of critical equipment up to date?',
  accessControl: 'Is access to the ship controlled as the security plan requires?',
  restHours: 'Do the records of hours of rest agree with the log books?',
} as const;
export type Topic = keyof typeof QUESTIONS;

/** Equipment that no demo ship has. */
export const NOT_FITTED_TOPICS: Topic[] = ['timberFittings', 'scrubber'];

export interface ChecklistTemplate {
  title: string;
  topics: Topic[];
}

export const SURVEY_CHECKLISTS: ChecklistTemplate[] = [
  {
    title: 'Hull and load line',
    topics: [
      'shellPlating',
      'closures',
      'airPipes',
      'anchoring',
      'ballastTanks',
      'loadLineMarks',
      'timberFittings',
    ],
  },
  {
    title: 'Machinery and safety equipment',
    topics: [
      'steering',
      'generators',
      'bilgeSystem',
      'separator',
      'scrubber',
      'lifeboats',
      'firePump',
      'fireDampers',
      'radio',
    ],
  },
];

export const AUDIT_CHECKLISTS: ChecklistTemplate[] = [
  {title: 'Shipboard audit', topics: ['drills', 'maintenance', 'accessControl', 'restHours']},
];
