import type { ReactNode } from 'react';
import { PageParts } from '../components/PageParts';
import { Column, Screen } from '../components/Screen';
import { LEGAL_PAGES } from '../constants/notices';
import type { ScreenProps } from '../hooks/useNavigator';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { title, parts } = LEGAL_PAGES[route.params.page];
  return (
    <Screen title={title}>
      <Column>
        <PageParts parts={parts} />
      </Column>
    </Screen>
  );
}
