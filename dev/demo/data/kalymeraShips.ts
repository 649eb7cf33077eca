import type {DemoShip} from './demoShip';
import {FINDINGS} from './findings';

/** Another owner's fleet, which the demo owner cannot see. */
export const KALYMERA_SHIPS: DemoShip[] = [
  // In good order, after a suspension that was lifted.
  {
    particulars: {
      name: 'Kalymera Dawn',
      imoNumber: '9574195',
      shipType: 'Bulk carrier',
      callSign: '9HA5873',
      flagCode: 'MT',
      portOfRegistry: 'Valletta',
      grossTonnage: 33_044,
      deadweight: 56_810,
      yard: 'Jiangwan Shipbuilding, Nantong',
    },
    owner: 'kalymera',
    manager: 'tesselRoe',
    history: {
      notation: 'KM 1A Bulk Carrier, CSR, BC-A (holds 2 and 4 may be empty), GRAB[20], ESP',
      initialAgeYears: 15,
      recordedMonths: 18,
      findings: [{...FINDINGS.coating, imposedAtVisit: 0}],
      statusChanges: [
        {
          status: 'suspended',
          daysAgo: 131,
          reason: 'The ship sailed after a grounding without requesting a survey.',
        },
        {
          status: 'in_class',
          daysAgo: 117,
          reason: 'Reinstated after an underwater inspection found no damage.',
        },
      ],
    },
  },
  // In the window of its intermediate surveys.
  {
    particulars: {
      name: 'Meltemi Frost',
      imoNumber: '9438626',
      shipType: 'Refrigerated cargo ship',
      callSign: '3FQZ9',
      flagCode: 'PA',
      portOfRegistry: 'Panama',
      grossTonnage: 14_091,
      deadweight: 13_270,
      yard: 'Setonami Zosen, Sakaide',
    },
    owner: 'kalymera',
    manager: 'tesselRoe',
    history: {
      notation: 'KM 1A Refrigerated Cargo Ship, RMC (-25 °C), Controlled Atmosphere',
      initialAgeYears: 15,
      recordedMonths: 27,
      findings: [{...FINDINGS.airPipes, imposedAtVisit: 2, dueInDays: 70}],
    },
  },
  // In good order.
  {
    particulars: {
      name: 'Thalia Express',
      imoNumber: '9870355',
      shipType: 'Ro-ro cargo ship',
      callSign: '5BZX6',
      flagCode: 'CY',
      portOfRegistry: 'Limassol',
      grossTonnage: 32_770,
      deadweight: 12_640,
      yard: 'Velebit Shipyard, Rijeka',
    },
    owner: 'kalymera',
    history: {
      notation: 'KM 1A Ro-Ro Cargo Ship, Ice Class 1A, IWS, UMS',
      initialAgeYears: 5,
      recordedMonths: 14,
    },
  },
];
