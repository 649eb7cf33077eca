import {ATTACHMENT_ROLES, ROLES} from '@keelmark/core';
import {useQuery} from '@tanstack/react-query';

import {useAccount} from '@infra/account';
import type {ShipSection} from '@infra/queryKeys';
import type {ResourceState} from '@infra/resourceState';
import {usePersistedResource} from '@infra/usePersistedResource';

import {useFleet} from '../../fleet/useCases/useFleet';
import {useHasRole} from '../../session/useCases/useProfile';
import {createShipSectionQuery, type SectionBodies} from '../shipApi';
import {pickLatestRevision} from '../shipRevision';
import type {ShipListSection} from '../shipSections';

function useShipSection<Section extends ShipSection>(
  shipId: string,
  section: Section,
): ResourceState<SectionBodies[Section]> {
  const account = useAccount();
  const fleet = useFleet();
  const {data: statusEntry} = useQuery({
    ...createShipSectionQuery(account, shipId, 'status'),
    enabled: false,
  });

  const fleetRow = {
    revision: fleet.data?.find(({id}) => id === shipId)?.revision ?? null,
    fetchedAt: fleet.fetchedAt ?? 0,
  };
  // Attachments are not part of a ship's revision, so it says nothing about their age.
  const knownRevision =
    section === 'attachments' ? undefined : pickLatestRevision(fleetRow, statusEntry ?? undefined);
  const isPermitted = useHasRole(section === 'attachments' ? ATTACHMENT_ROLES : ROLES);
  const resource = usePersistedResource(
    {...createShipSectionQuery(account, shipId, section), enabled: isPermitted},
    knownRevision,
  );
  return {
    ...resource,
    data: resource.data?.body,
    failure: isPermitted ? resource.failure : 'forbidden',
  };
}

export function useShipStatus(shipId: string) {
  return useShipSection(shipId, 'status');
}

export function useShipList<Section extends ShipListSection>(
  shipId: string,
  section: Section,
): ResourceState<SectionBodies[Section]['items']> {
  const resource = useShipSection(shipId, section);
  return {...resource, data: resource.data?.items};
}
