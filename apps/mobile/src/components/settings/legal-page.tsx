import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ScreenHeader } from '../ui/screen-header';
import { ScrollScreen } from '../ui/scroll-screen';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';

interface Props {
  title: string;
  sections: readonly { title: string; text: string }[];
}

export function LegalPage({ title, sections }: Props) {
  return (
    <ScrollScreen title={title} header={<ScreenHeader modal title={title} />} gap={SPACE.xl}>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <SectionHeading title={section.title} />
          <Text selectable style={styles.text}>
            {section.text}
          </Text>
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm }, text: { lineHeight: 24 } });
