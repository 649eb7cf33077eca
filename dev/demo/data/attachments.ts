import type {AttachmentCategory} from '@keelmark/core';

import type {CompanyKey} from './accounts';

export interface DemoAttachment {
  company: CompanyKey;
  title: string;
  category: AttachmentCategory;
  note?: string;
  /** A table, with its header row, becomes a PDF; a drawing becomes a PNG. */
  content: {table: string[][]} | {svg: string};
}

const LOAD_LINE_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#1d2b3a"/>
  <rect y="560" width="1200" height="340" fill="#8f2f26"/>
  <g fill="none" stroke="#f4f4ef" stroke-width="22">
    <circle cx="380" cy="420" r="125"/>
    <path d="M245 130h270M180 420h400M850 240v270M670 251h180M670 335h180M850 341h180M850 420h180M850 499h180"/>
  </g>
  <path d="M0 760q150-40 300 0t300 0t300 0t300 0v140H0z" fill="#2f6f86"/>
</svg>`;

export const ATTACHMENTS = {
  dockingList: {
    company: 'skarven',
    title: 'Dry-docking work list',
    category: 'technical',
    note: 'Sent to three yards for quotation.',
    content: {
      table: [
        ['Work', 'Quantity', 'By'],
        ['High-pressure wash and spot blasting of the underwater hull', 'All', 'Yard'],
        ['Renew sacrificial anodes on the rudder and in the sea chests', '46', 'Yard'],
        ['Overhaul sea suction and overboard valves', '28', 'Yard'],
        ['Renew stern tube seals', '1 set', 'Maker'],
      ],
    },
  },
  loadLineMarks: {
    company: 'skarven',
    title: 'Load line marks after repainting',
    category: 'general',
    content: {svg: LOAD_LINE_DRAWING},
  },
  repairQuotation: {
    company: 'skarven',
    title: 'Quotation for side shell repair',
    category: 'commercial',
    note: 'Accepted. Waiting for a repair berth.',
    content: {
      table: [
        ['Item', 'Quantity', 'EUR'],
        ['Crop and renew shell plating, grade A, 12 mm', '640 kg', '7,040'],
        ['Staging and gas-free certificate', '1', '2,150'],
        ['Ultrasonic testing of welds', '11 m', '880'],
      ],
    },
  },
  crewChange: {
    company: 'tesselRoe',
    title: 'Crew change plan',
    category: 'crew',
    content: {
      table: [
        ['Rank', 'Port', 'Handover'],
        ['Chief officer', 'Singapore', '3 days'],
        ['Second engineer', 'Singapore', '2 days'],
        ['Bosun', 'Durban', '1 day'],
      ],
    },
  },
} satisfies Record<string, DemoAttachment>;
