import {
  getFlagName,
  listCycleWindows,
  type CalendarDate,
  type Certificate,
  type Ship,
  type Visit,
} from '@keelmark/core';
import type {Content} from 'pdfmake/interfaces';

import type {CertificateType} from '../data/certificateTypes';
import {formatDate} from '../formatDate';
import {BLUE, createLetterhead, createTable, renderPdf, RULED_LAYOUT} from './layout';

const SEAL = `<svg viewBox="0 0 100 100" fill="none" stroke="${BLUE}">
  <circle cx="50" cy="50" r="47" stroke-width="2.5"/>
  <circle cx="50" cy="50" r="41" stroke-width="4" stroke-dasharray="1 2.22"/>
  <circle cx="50" cy="50" r="35"/>
  <g stroke-width="4" transform="rotate(-12 50 50)"><circle cx="50" cy="50" r="16"/><path d="M24 50h52"/></g>
</svg>`;

interface CertificateCopy {
  ship: Ship;
  notation: string;
  type: CertificateType;
  certificate: Certificate;
  /** Undefined for a certificate issued by the head office. */
  issuingVisit: Visit | undefined;
  endorsements: Visit[];
}

function formatNumber({type, ship, certificate}: CertificateCopy): string {
  return `No. ${type.code}-${ship.imoNumber}-${certificate.issueDate.slice(0, 4)}`;
}

function createField(label: string, value: string | null | undefined) {
  return {
    stack: [
      {text: label, style: 'label'},
      {text: value ?? '–', bold: true, fontSize: 11.5},
    ],
  };
}

function createParticulars({ship, type, notation}: CertificateCopy): Content {
  const wideField =
    type.kind === 'class'
      ? createField('Class notation', notation)
      : createField('Builder', ship.yard);
  return {
    marginTop: 18,
    layout: RULED_LAYOUT,
    table: {
      widths: [180, '*', '*'],
      body: [
        [
          createField('Name of ship', ship.name),
          createField('IMO number', ship.imoNumber),
          createField('Call sign', ship.callSign),
        ],
        [
          createField('Type of ship', ship.shipType),
          createField('Flag', ship.flagCode && getFlagName(ship.flagCode)),
          createField('Port of registry', ship.portOfRegistry),
        ],
        [
          createField('Owner', ship.ownerCompanyName),
          createField('Gross tonnage', ship.grossTonnage?.toLocaleString('en-GB')),
          createField('Year of build', ship.buildYear?.toString()),
        ],
        [{...wideField, colSpan: 3}, {}, {}],
      ],
    },
  };
}

function createIssueBlock({certificate, issuingVisit}: CertificateCopy): Content {
  const {issueDate, expiryDate} = certificate;
  return {
    marginTop: 30,
    columns: [
      [
        createField('Date of issue', formatDate(issueDate)),
        {
          ...createField('Valid until', expiryDate ? formatDate(expiryDate) : 'No expiry'),
          marginTop: 14,
        },
      ],
      [
        createField('Issued at', issuingVisit?.port ?? 'Head office'),
        {
          ...createField('Issued by', issuingVisit?.surveyorCode ?? 'Tonnage section'),
          marginTop: 14,
        },
      ],
      {svg: SEAL, width: 88},
    ],
  };
}

function createEndorsementPage(copy: CertificateCopy, expiryDate: CalendarDate): Content[] {
  const isAnnual = copy.type.surveys.annual !== undefined;
  const windows = listCycleWindows(isAnnual ? 'annual' : 'audit_intermediate', expiryDate);
  const blocks = windows.map(({start, end}, index): Content => {
    const visit = copy.endorsements.find(({date}) => start <= date && date <= end);
    const row = visit
      ? [formatDate(visit.date), visit.port, visit.surveyorCode ?? '']
      : [' ', ' ', ' '];
    return [
      {text: isAnnual ? `Anniversary ${index + 1}` : 'Intermediate verification', style: 'heading'},
      {
        text: `Between ${formatDate(start)} and ${formatDate(end)}`,
        style: 'label',
        marginBottom: 6,
      },
      createTable([['Date', 'Place', 'Surveyor'], row], ['*', '*', '*']),
    ];
  });
  return [
    {text: 'Endorsements', style: 'title', pageBreak: 'before'},
    {text: `${copy.ship.name}  ·  ${formatNumber(copy)}`, style: 'subtitle', marginBottom: 18},
    'At each survey entered below, the ship was found to comply with the requirements under which this certificate was issued.',
    blocks,
  ];
}

export function renderCertificatePdf(copy: CertificateCopy): Promise<Buffer> {
  const {type, ship} = copy;
  const {expiryDate} = copy.certificate;
  const authority = type.kind === 'statutory' ? ', by authority of the flag Administration' : '';
  const validity = expiryDate
    ? 'This certificate remains valid only while the surveys overleaf are completed within their windows and endorsed.'
    : 'This certificate remains valid until an alteration changes the tonnage of the ship, or the ship changes flag.';
  return renderPdf({
    title: `${type.title}, ${ship.name}`,
    hasBorder: true,
    content: [
      createLetterhead(),
      {text: type.title, style: 'title'},
      {text: formatNumber(copy), alignment: 'center', marginBottom: 10},
      {text: `Issued under ${type.instrument}${authority}`, style: 'subtitle'},
      createParticulars(copy),
      {text: 'THIS IS TO CERTIFY', style: 'heading', marginTop: 28},
      {text: `That ${type.statement}\n\n${validity}`, font: 'Times', fontSize: 13.5},
      createIssueBlock(copy),
      expiryDate ? createEndorsementPage(copy, expiryDate) : [],
    ],
  });
}
