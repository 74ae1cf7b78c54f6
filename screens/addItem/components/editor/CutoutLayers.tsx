import React, { useId } from 'react';
import { Platform } from 'react-native';
import { FeColorMatrix, Filter, G, Image, Mask, Path, Rect } from 'react-native-svg';
import type { ColorGains } from '../../../../common/aiJobs';
import type { EditorScene } from '../../../../hooks/addItem/useEditorScene';
import { rotateSize, scaleBox } from '../../../../utils/addItem/editor/cutoutGeometry';
import type { CutoutEdit } from '../../../../utils/addItem/editor/editHistory';
import { formatPath, type Stroke } from '../../../../utils/addItem/editor/strokes';
import type { ImageSize } from '../../../../utils/fitImageSize';

/** SVG's default is linear RGB. The typings of react-native-svg lack this attribute. */
const SRGB_FILTER_PROPS = { colorInterpolationFilters: 'sRGB' };
/** iOS ignores it and filters in linear RGB, where an sRGB gain is raised to the gamma. */
const GAIN_EXPONENT = Platform.OS === 'ios' ? 2.2 : 1;

interface LayerProps {
  /** The size of the unturned area. */
  size: ImageSize;
  children: React.ReactNode;
}

const GainsLayer: React.FC<LayerProps & { gains: ColorGains }> = ({ gains, size, children }) => {
  const id = useId();
  const [red, green, blue] = gains.map((gain) => gain ** GAIN_EXPONENT);
  return (
    <>
      <Filter id={id} filterUnits="userSpaceOnUse" x={0} y={0} {...size} {...SRGB_FILTER_PROPS}>
        <FeColorMatrix
          type="matrix"
          values={`${red} 0 0 0 0 0 ${green} 0 0 0 0 0 ${blue} 0 0 0 0 0 1 0`}
        />
      </Filter>
      <G filter={gains.some((gain) => gain !== 1) ? `url(#${id})` : undefined}>{children}</G>
    </>
  );
};

interface MaskedLayerProps extends LayerProps {
  strokes: Stroke[];
  isInitiallyVisible: boolean;
}

const MaskedLayer: React.FC<MaskedLayerProps> = ({
  strokes,
  isInitiallyVisible,
  size,
  children,
}) => {
  const id = useId();
  return (
    <>
      <Mask id={id} maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
        <Rect {...size} fill={isInitiallyVisible ? 'white' : 'black'} />
        {strokes.map(({ mode, points, width }, index) => (
          <Path
            key={index}
            d={formatPath(points, size.width, size.height)}
            fill="none"
            stroke={mode === 'restore' ? 'white' : 'black'}
            strokeWidth={width * size.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Mask>
      <G mask={`url(#${id})`}>{children}</G>
    </>
  );
};

interface SceneLayerProps {
  scene: EditorScene;
  size: ImageSize;
}

/** The source photo, turned and placed so that it lines up with the cut-out. */
export const SourcePhotoLayer: React.FC<SceneLayerProps> = ({ scene, size }) => {
  const { rotationDegrees } = scene.area.source;
  const box = scaleBox(scene.area.photoBox, size);
  const { width, height } = rotateSize(box, rotationDegrees);
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  return (
    <G transform={`rotate(${rotationDegrees} ${centerX} ${centerY})`}>
      <Image
        href={scene.photoUri}
        x={centerX - width / 2}
        y={centerY - height / 2}
        width={width}
        height={height}
        preserveAspectRatio="none"
      />
    </G>
  );
};

/** The cut-out where it is not erased, over the source photo where that is restored. */
export const CutoutLayers: React.FC<SceneLayerProps & { edit: CutoutEdit }> = ({
  scene,
  size,
  edit: { strokes, brightness },
}) => {
  const [red, green, blue] = scene.area.source.colorGains ?? [1, 1, 1];
  return (
    <>
      {/* A phone redraws each mask and filter on the CPU, so an invisible layer is left out. */}
      {strokes.some(({ mode }) => mode === 'restore') && (
        <MaskedLayer strokes={strokes} isInitiallyVisible={false} size={size}>
          <GainsLayer gains={[red * brightness, green * brightness, blue * brightness]} size={size}>
            <SourcePhotoLayer scene={scene} size={size} />
          </GainsLayer>
        </MaskedLayer>
      )}
      <MaskedLayer strokes={strokes} isInitiallyVisible size={size}>
        <GainsLayer gains={[brightness, brightness, brightness]} size={size}>
          <Image
            href={scene.imageUri}
            {...scaleBox(scene.area.imageBox, size)}
            preserveAspectRatio="none"
          />
        </GainsLayer>
      </MaskedLayer>
    </>
  );
};
