import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CanvasTool } from '@/core/canvas/gestures/gesture-types';
import { FloatingToolbar } from '@/shared/components/floating-toolbar';
import { IconButton } from '@/shared/components/icon-button';
import type { IconName } from '@/shared/components/icon-glyphs';

import { useEditorState, useEditorStore } from '../state/editor-context';
import { setTool } from '../state/element-actions';
import { PhotoTool, type PhotoToolProps } from './photo-tool';

interface ToolButtonProps {
  readonly tool: CanvasTool;
  readonly icon: IconName;
  readonly label: string;
}

function ToolButton({ tool, icon, label }: ToolButtonProps): ReactElement {
  const store = useEditorStore();
  const isSelected = useEditorState((state) => state.tool === tool);
  return (
    <IconButton
      icon={icon}
      label={label}
      isSelected={isSelected}
      onPress={() => setTool(store, tool)}
    />
  );
}

export function ToolBar(photoToolProps: PhotoToolProps): ReactElement {
  return (
    <FloatingToolbar aria-label="Tools" style={styles.bar}>
      <ToolButton tool="select" icon="arrow_selector_tool" label="Select" />
      <ToolButton tool="pen" icon="stylus" label="Pen" />
      <ToolButton tool="eraser" icon="ink_eraser" label="Eraser" />
      <ToolButton tool="text" icon="text_fields" label="Text" />
      <PhotoTool {...photoToolProps} />
      <ToolButton tool="paper" icon="palette" label="Paper" />
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between' } });
