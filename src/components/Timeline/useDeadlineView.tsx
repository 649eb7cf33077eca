import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Segments} from '../Segments/Segments';

const VIEWS = ['list', 'timeline'] as const;

/** The choice between a list of deadlines and their timeline, with the control that makes it. */
export function useDeadlineView() {
  const {t} = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const options = VIEWS.map(value => ({value, label: t(`planning.views.${value}`)}));
  return {
    isTimeline: view === 'timeline',
    viewSwitch: <Segments options={options} value={view} onChange={setView} />,
  };
}
