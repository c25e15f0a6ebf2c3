import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../ui/IconCircle';
import { Message } from '../ui/Message';
import { RouteContainer } from '../ui/RouteContainer';
import { useAnnouncement } from '../ui/useAnnouncement';

interface ProblemViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

/** Fills the window in place of the navigator. */
export function ProblemView({ icon, title, message, children }: ProblemViewProps): ReactElement {
  useAnnouncement(title);
  return (
    <RouteContainer footer={children} contentStyle={styles.content}>
      <Message picture={<IconCircle icon={icon} />} title={title} message={message} />
    </RouteContainer>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
