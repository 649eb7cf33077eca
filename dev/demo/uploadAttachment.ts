import type {Ship} from '@keelmark/core';
import sharp from 'sharp';

import {createFormData, type HttpClient} from '../support/httpClient';
import {COMPANIES} from './data/accounts';
import type {DemoAttachment} from './data/attachments';
import {createTable, renderPdf} from './pdf/layout';

function renderAttachment(ship: Ship, {company, title, content}: DemoAttachment): Promise<Buffer> {
  if ('svg' in content) {
    return sharp(Buffer.from(content.svg)).png().toBuffer();
  }
  return renderPdf({
    title,
    content: [
      {text: COMPANIES[company].name.toUpperCase(), style: 'issuer'},
      {text: title, style: 'title'},
      {text: `${ship.name}, IMO ${ship.imoNumber}`, style: 'subtitle', marginBottom: 20},
      createTable(content.table),
    ],
  });
}

export async function uploadAttachment(
  client: HttpClient,
  ship: Ship,
  attachment: DemoAttachment,
): Promise<void> {
  const {title, category, note} = attachment;
  const file = await renderAttachment(ship, attachment);
  await client.post(`/ships/${ship.id}/attachments`, createFormData({title, category, note}, file));
}
