import type { ReactNode } from 'react';
import { LEGAL_PAGES } from '../../constants/notices';
import { useNavigator } from '../../hooks/useNavigator';
import { Row } from '../Row';

export function LegalRows(): ReactNode {
  const navigator = useNavigator();
  return (
    <>
      <Row
        title={LEGAL_PAGES.terms.title}
        onPress={() => navigator.navigate('Legal', { page: 'terms' })}
      />
      <Row
        title={LEGAL_PAGES.privacy.title}
        onPress={() => navigator.navigate('Legal', { page: 'privacy' })}
      />
    </>
  );
}
