import {useTranslation} from 'react-i18next';

import {InfoCard} from '@components/InfoCard/InfoCard';
import {RowGroup} from '@components/ListRow/RowGroup';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';
import {describeNextDates} from '@i18n/describeDeadline';

import type {SurveyOffer} from './certificateProposals';

interface SurveyOffersProps {
  offers: readonly (SurveyOffer & {isAccepted: boolean})[];
  isDraft: boolean;
  onDecide: (key: string, isAccepted: boolean) => void;
}

export function SurveyOffers({offers, isDraft, onDecide}: SurveyOffersProps) {
  const {t} = useTranslation();
  if (offers.length === 0) {
    return null;
  }
  const renewalTitle = isDraft
    ? 'admin.certificate.creditSurveys'
    : 'admin.certificate.moveSurveys';
  return (
    <InfoCard
      icon="clipboard-pulse"
      title={t(offers[0]?.existing ? renewalTitle : 'admin.certificate.addSurveys')}
    >
      <RowGroup>
        {offers.map(({key, name, dates, isAccepted}) => (
          <SwitchRow
            key={key}
            title={name}
            subtitle={describeNextDates(dates)}
            value={isAccepted}
            onChange={value => onDecide(key, value)}
          />
        ))}
      </RowGroup>
    </InfoCard>
  );
}
