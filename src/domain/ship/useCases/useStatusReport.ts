import {appendQuery} from '@api/paths';
import {useAccount} from '@infra/account';
import {useToday} from '@store/clockStore';

import {downloadGeneratedFile} from '../../files/generatedFiles';
import {readLocalFile} from '../../files/localFile';
import {useFileLoader} from '../../files/useCases/useFileLoader';

export function useStatusReport(
  shipId: string,
  {title, memoranda}: {title: string; memoranda: boolean},
) {
  const account = useAccount();
  const apiPath = appendQuery(`/ships/${shipId}/status.pdf`, {today: useToday(), memoranda});
  return useFileLoader(async controls => {
    const file = await downloadGeneratedFile(
      account,
      {apiPath, title, mime: 'application/pdf'},
      controls,
    );
    return {localFile: await readLocalFile(account, file)};
  });
}
