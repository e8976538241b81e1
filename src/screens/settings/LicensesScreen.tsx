// Credits for the data, the content, the fonts and the libraries.
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { GroupLabel, Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SheetHeading } from '../../components/SheetParts';
import type { LicenseNotice } from '../../data/assets';
import { useMessages } from '../../i18n/useMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../shared/hooks/useServices';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { licenses } = useMessages();
  const { fonts, libraries } = useServices().loadAsset('licenses');
  const [openNotice, setOpenNotice] = useState<LicenseNotice>();

  const renderNotice = (notice: LicenseNotice): ReactElement => (
    <Row
      key={notice.name}
      title={notice.name}
      subtitle={notice.license}
      onPress={notice.text ? () => setOpenNotice(notice) : undefined}
    />
  );
  const header = (
    <>
      <GroupLabel>{licenses.dataGroup}</GroupLabel>
      <Row title="CC-CEDICT" subtitle={licenses.cedict} />
      <Row title={licenses.hskTitle} subtitle={licenses.hsk} />
      <Row title="jieba" subtitle={licenses.jieba} />
      <Row title="Unicode Character Database" subtitle={licenses.unicode} />
      <Row title="Chinese Polyphones with Pinyin" subtitle={licenses.polyphones} />
      <GroupLabel>{licenses.contentGroup}</GroupLabel>
      <Row title={licenses.writingTitle} subtitle={licenses.writing} />
      <Row title={licenses.audioTitle} subtitle={licenses.audio} />
      <GroupLabel>{licenses.fontGroup}</GroupLabel>
      {fonts.map(renderNotice)}
      <GroupLabel>{licenses.libraryGroup}</GroupLabel>
    </>
  );
  return (
    <ScreenLayout title={licenses.title} onBack={navigation.goBack} isScrollable={false}>
      <FlatList
        data={libraries}
        keyExtractor={notice => notice.name}
        renderItem={({ item }) => renderNotice(item)}
        ListHeaderComponent={header}
      />
      {openNotice && (
        <BottomSheet label={openNotice.name} onClosed={() => setOpenNotice(undefined)}>
          <SheetHeading title={openNotice.name} message={openNotice.text} />
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}
