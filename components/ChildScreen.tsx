import { Fragment, type ReactNode } from 'react';
import { useActiveChild } from '../hooks/useAppState';
import { useNavigator } from '../hooks/useNavigator';
import type { Child } from '../lib/children/child';
import { Button } from './Buttons';
import { ChildSwitcher } from './ChildSwitcher';
import { Notice } from './Notice';
import { Screen } from './Screen';

type Props = { title: string; children: (child: Child) => ReactNode };

/** A screen about the active child. Switching starts it afresh, so nothing of one shows for another. */
export function ChildScreen({ title, children }: Props): ReactNode {
  const child = useActiveChild();
  const navigator = useNavigator();
  return (
    <Screen title={title} aside={<ChildSwitcher />}>
      {child ? (
        <Fragment key={child.id}>{children(child)}</Fragment>
      ) : (
        <Notice
          icon="person-add-outline"
          title="Who is this log for?"
          text="A name or nickname is all it takes to start."
        >
          <Button label="Add a child" onPress={() => navigator.navigate('Child')} />
        </Notice>
      )}
    </Screen>
  );
}
