import {CYCLE_KINDS} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {SearchableChoiceList} from '@components/ChoiceField/ChoiceList';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {RowGroup} from '@components/ListRow/RowGroup';
import {SelectField} from '@components/SelectField/SelectField';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';
import {Text} from '@components/Text/Text';
import {describeNextDates} from '@i18n/describeDeadline';
import {findById} from '@utils/lists';

import {ChoiceButton} from '../forms/ChoiceButton';
import type {SurveyOffersState} from './useCertificateForm';

type Offer = SurveyOffersState['offers'][number];

function OfferRow({offer, state}: {offer: Offer; state: SurveyOffersState}) {
  const {t} = useTranslation();
  const {key, name, cycleKind, dates, isAccepted, needsLink} = offer;
  return (
    <Box gap="xs">
      <SwitchRow
        title={name}
        subtitle={describeNextDates(dates)}
        value={isAccepted}
        onChange={value => state.decideOffer(key, value)}
      />
      {needsLink && (
        <SelectField
          label={t('admin.certificate.cycleOf', {name})}
          options={[
            ...CYCLE_KINDS.map(value => ({value, label: t(`enums.option.${value}`)})),
            {value: '', label: t('admin.certificate.notLinked')},
          ]}
          value={cycleKind}
          onChange={value =>
            state.chooseCycleKind(key, CYCLE_KINDS.find(kind => kind === value) ?? null)
          }
        />
      )}
    </Box>
  );
}

/** The surveys that a renewal takes over, and those that the certificate brings with it. */
export function SurveyOffers({state, isDraft}: {state: SurveyOffersState; isDraft: boolean}) {
  const {t} = useTranslation();
  const {offers, otherSurveys, chooseCycleKind} = state;
  const existingOffers = offers.filter(({existing}) => existing);
  const newOffers = offers.filter(({existing}) => !existing);
  const otherChoices = otherSurveys.map(survey => ({
    id: survey.id,
    label: survey.name,
    detail: describeNextDates(survey),
  }));
  const renderOffer = (offer: Offer) => <OfferRow key={offer.key} offer={offer} state={state} />;

  return (
    <>
      {(existingOffers.length > 0 || otherSurveys.length > 0) && (
        <InfoCard
          icon="clipboard-check"
          title={t(isDraft ? 'admin.certificate.creditSurveys' : 'admin.certificate.moveSurveys')}
        >
          <RowGroup emptyMessage={t('admin.certificate.noLinkedSurveys')}>
            {existingOffers.map(renderOffer)}
          </RowGroup>
          {isDraft && offers.some(({needsLink}) => needsLink) && (
            <Text variant="small">{t('admin.certificate.linkHint')}</Text>
          )}
          {otherSurveys.length > 0 && (
            <ChoiceButton
              icon="plus"
              label={t('admin.certificate.linkSurvey')}
              onChoose={id =>
                chooseCycleKind(id, findById(otherSurveys, id)?.cycleKind ?? 'renewal')
              }
              renderChoices={choose => (
                <SearchableChoiceList choices={otherChoices} onChoose={choose} />
              )}
            />
          )}
        </InfoCard>
      )}
      {newOffers.length > 0 && (
        <InfoCard icon="clipboard-pulse" title={t('admin.certificate.addSurveys')}>
          <RowGroup>{newOffers.map(renderOffer)}</RowGroup>
        </InfoCard>
      )}
    </>
  );
}
