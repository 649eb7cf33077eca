import {ATTACHMENTS} from './attachments';
import {
  CHEMICAL_FITNESS_CERTIFICATE,
  CLASS_CERTIFICATE,
  GAS_FITNESS_CERTIFICATE,
  SAFETY_EQUIPMENT_CERTIFICATE,
  SAFETY_RADIO_CERTIFICATE,
} from './certificateTypes';
import type {DemoShip} from './demoShip';
import {FINDINGS} from './findings';

/** A ship that both the port state control login and the flag login can look up. */
export const LOOKUP_IMO_NUMBER = '9074729';

/** The fleet of the demo owner. */
export const SKARVEN_SHIPS: DemoShip[] = [
  // In good order, with a renewal that replaced its certificates.
  {
    particulars: {
      name: 'Aurora Skarven',
      imoNumber: '9684378',
      shipType: 'Bulk carrier',
      callSign: 'V7QK4',
      flagCode: 'MH',
      portOfRegistry: 'Majuro',
      grossTonnage: 43_012,
      deadweight: 81_640,
      yard: 'Haeryong Heavy Industries, Mokpo',
    },
    owner: 'skarven',
    manager: 'tesselRoe',
    history: {
      notation:
        'KM 1A Bulk Carrier, CSR, BC-A (holds 2, 4 and 6 may be empty), GRAB[20], ESP, UMS, CMS',
      initialAgeYears: 5,
      recordedMonths: 77,
      hasContinuousSurvey: true,
      findings: [
        {...FINDINGS.shaftMonitoring, imposedAtVisit: 0},
        {...FINDINGS.hatchCovers, imposedAtVisit: 1, clearedAtVisit: 2},
        {...FINDINGS.powerLimit, imposedAtVisit: 4},
        {...FINDINGS.airPipes, imposedAtVisit: 5, clearedAtVisit: 6},
        {...FINDINGS.windlass, imposedAtVisit: 7, dueInDays: 96},
      ],
    },
    attachments: [ATTACHMENTS.dockingList, ATTACHMENTS.loadLineMarks, ATTACHMENTS.crewChange],
  },
  // In its annual window, with the survey done and waiting to be published.
  {
    particulars: {
      name: 'Bergljot Skarven',
      imoNumber: '9781528',
      shipType: 'Oil/chemical tanker',
      callSign: 'LAXQ8',
      flagCode: 'NO',
      portOfRegistry: 'Bergen',
      grossTonnage: 29_684,
      deadweight: 49_920,
      yard: 'Donghwa Bay Dockyard, Ulsan',
    },
    owner: 'skarven',
    manager: 'tesselRoe',
    history: {
      notation: 'KM 1A Tanker for Oil and Chemicals, Ship Type 2, CSR, ESP, IGS, UMS, CMS',
      initialAgeYears: 5,
      recordedMonths: 22,
      extraCertificates: [CHEMICAL_FITNESS_CERTIFICATE],
      hasContinuousSurvey: true,
      findings: [
        {...FINDINGS.windlass, imposedAtVisit: 1, clearedAtVisit: 2},
        {...FINDINGS.generator, imposedAtVisit: 2, dueInDays: 90},
        {...FINDINGS.shaftMonitoring, imposedAtVisit: 2},
      ],
      draftVisit: {reissuedCertificate: SAFETY_EQUIPMENT_CERTIFICATE},
    },
  },
  // Overdue: the window of its radio survey closed without an endorsement.
  {
    particulars: {
      name: 'Cormorant Strait',
      imoNumber: '9618733',
      shipType: 'Container ship',
      callSign: 'D5ZR7',
      flagCode: 'LR',
      portOfRegistry: 'Monrovia',
      grossTonnage: 27_215,
      deadweight: 34_480,
      yard: 'Jiangwan Shipbuilding, Nantong',
    },
    owner: 'skarven',
    manager: 'tesselRoe',
    history: {
      notation: 'KM 1A Container Ship, LASH, IWS, UMS',
      initialAgeYears: 10,
      recordedMonths: 52,
      unendorsedCertificate: SAFETY_RADIO_CERTIFICATE,
      findings: [
        {...FINDINGS.hatchCovers, imposedAtVisit: 2, clearedAtVisit: 4},
        {...FINDINGS.epirb, imposedAtVisit: 5},
      ],
    },
  },
  // Overdue, with class suspended.
  {
    particulars: {
      name: 'Dovre Trader',
      imoNumber: LOOKUP_IMO_NUMBER,
      shipType: 'General cargo ship',
      callSign: '9HZT5',
      flagCode: 'MT',
      portOfRegistry: 'Valletta',
      grossTonnage: 6_178,
      deadweight: 8_930,
      yard: 'Scheepswerf Veldhorst, Harlingen',
    },
    owner: 'skarven',
    history: {
      notation: 'KM 1A General Cargo Ship, Strengthened for Heavy Cargoes, Ice Class 1B',
      initialAgeYears: 30,
      recordedMonths: 41,
      suspendedCertificate: CLASS_CERTIFICATE,
      findings: [
        {...FINDINGS.coating, imposedAtVisit: 0},
        {...FINDINGS.airPipes, imposedAtVisit: 1, clearedAtVisit: 2},
        {...FINDINGS.shellCrack, imposedAtVisit: 4, dueInDays: -19},
        {...FINDINGS.generator, imposedAtVisit: 4, dueInDays: 54},
      ],
      statusChanges: [
        {
          status: 'suspended',
          daysAgo: 12,
          reason: 'The side shell repair required by R-02 was not carried out by its due date.',
        },
      ],
    },
    attachments: [ATTACHMENTS.repairQuotation],
  },
  // Due soon: a recommendation that was postponed once.
  {
    particulars: {
      name: 'Eider Gas',
      imoNumber: '9842061',
      shipType: 'LPG carrier',
      callSign: '9V8346',
      flagCode: 'SG',
      portOfRegistry: 'Singapore',
      grossTonnage: 25_190,
      deadweight: 28_540,
      yard: 'Setonami Zosen, Sakaide',
    },
    owner: 'skarven',
    history: {
      notation: 'KM 1A Liquefied Gas Carrier, Ship Type 2G (-48 °C, 0.25 bar), UMS, CMS',
      initialAgeYears: 5,
      recordedMonths: 15,
      extraCertificates: [GAS_FITNESS_CERTIFICATE],
      hasContinuousSurvey: true,
      findings: [
        {...FINDINGS.generator, imposedAtVisit: 0, postponedAtVisit: 1, dueInDays: 18},
        {...FINDINGS.firePump, imposedAtVisit: 1, dueInDays: 9},
      ],
    },
  },
  // In good order, with an undated recommendation.
  {
    particulars: {
      name: 'Fulmar Passage',
      imoNumber: '9725914',
      shipType: 'Vehicles carrier',
      callSign: 'C6YW3',
      flagCode: 'BS',
      portOfRegistry: 'Nassau',
      grossTonnage: 59_470,
      deadweight: 18_860,
      yard: 'Velebit Shipyard, Rijeka',
    },
    owner: 'skarven',
    manager: 'tesselRoe',
    history: {
      notation: 'KM 1A Vehicle Carrier, Movable Car Decks, IWS, UMS',
      initialAgeYears: 5,
      recordedMonths: 40,
      findings: [{...FINDINGS.shellIndent, imposedAtVisit: 4}],
    },
  },
  // In good order, just renewed.
  {
    particulars: {
      name: 'Gannet Sound',
      imoNumber: '9593282',
      shipType: 'Crude oil tanker',
      callSign: '9HA6127',
      flagCode: 'MT',
      portOfRegistry: 'Valletta',
      grossTonnage: 61_340,
      deadweight: 114_760,
      yard: 'Haeryong Heavy Industries, Mokpo',
    },
    owner: 'skarven',
    history: {
      notation: 'KM 1A Tanker for Oil, CSR, ESP, SPM, VCS, IGS, UMS, CMS',
      initialAgeYears: 10,
      recordedMonths: 61,
      hasContinuousSurvey: true,
      findings: [
        {...FINDINGS.powerLimit, imposedAtVisit: 2},
        {...FINDINGS.shellIndent, imposedAtVisit: 5, clearedAtVisit: 6},
      ],
    },
  },
  // In good order.
  {
    particulars: {
      name: 'Havørn Supplier',
      imoNumber: '9667148',
      shipType: 'Offshore supply vessel',
      callSign: 'LGWZ',
      flagCode: 'NO',
      portOfRegistry: 'Ålesund',
      grossTonnage: 4_283,
      deadweight: 5_120,
      yard: 'Storvik Verft, Ulsteinvik',
    },
    owner: 'skarven',
    history: {
      notation: 'KM 1A Offshore Service Vessel, Supply, DP2, Fire Fighter 1, UMS',
      initialAgeYears: 10,
      recordedMonths: 49,
    },
  },
  // Under construction: no class record and no deadlines.
  {
    particulars: {
      name: 'Idun Skarven',
      imoNumber: '9990466',
      shipType: 'Bulk carrier',
      flagCode: 'NO',
      portOfRegistry: 'Bergen',
      grossTonnage: 36_150,
      deadweight: 63_800,
      yard: 'Jiangwan Shipbuilding, Nantong',
    },
    owner: 'skarven',
  },
];
