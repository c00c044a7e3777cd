import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { childColors, colors, sizes } from '../constants/theme';
import { useActiveChild, useChildren } from '../hooks/useAppState';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { useNavigator } from '../hooks/useNavigator';
import type { Child } from '../lib/children/child';
import { AppText } from './AppText';
import { Button } from './Buttons';
import { Icon } from './Icon';
import { RadioRow } from './RadioRow';
import { Sheet, SheetBody } from './Sheet';
import { Tappable } from './Tappable';

export function ChildSwitcher(): ReactNode {
  const children = useChildren();
  const active = useActiveChild();
  const changeSettings = useChangeSettings();
  const navigator = useNavigator();
  const [isOpen, setIsOpen] = useState(false);
  if (!active) return null;

  function switchTo(child: Child): void {
    setIsOpen(false);
    changeSettings({ activeChildId: child.id });
  }

  function addChild(): void {
    setIsOpen(false);
    navigator.navigate('Child');
  }

  return (
    <>
      <Tappable
        aria-label={`Switch child: ${active.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <AvatarAndName child={active} />
        <Icon icon="chevron-down" size={16} />
      </Tappable>
      {isOpen && (
        <Sheet title="Whose log?" onClose={() => setIsOpen(false)}>
          <SheetBody>
            {children.map((child) => (
              <RadioRow
                key={child.id}
                title={child.name}
                leading={<Avatar child={child} />}
                checked={child.id === active.id}
                onPress={() => switchTo(child)}
              />
            ))}
            <Button tone="plain" label="Add a child" onPress={addChild} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

/** The switcher's look without its action, for a form that belongs to one child. */
export function ChildBadge({ child }: { child: Child }): ReactNode {
  return (
    <View style={styles.pill}>
      <AvatarAndName child={child} />
    </View>
  );
}

export function Avatar({ child }: { child: Child }): ReactNode {
  const [initial] = child.name;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: childColors[child.color ?? 'teal'] }]}
    >
      <AppText variant="button" color={colors.onPrimary} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

function AvatarAndName({ child }: { child: Child }): ReactNode {
  return (
    <>
      <Avatar child={child} />
      <AppText numberOfLines={1} style={styles.name}>
        {child.name}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touch,
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: sizes.gap,
    paddingRight: 12,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.section,
  },
  name: { flexShrink: 1 },
  avatar: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
