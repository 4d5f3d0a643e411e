import { StyleSheet } from 'react-native';
import Svg, { G, LinearGradient, Path, Stop } from 'react-native-svg';

import { getSceneShapes, SCENE_SIZE, type CameraSettings } from './scene';

interface Props {
  settings: CameraSettings;
  rotationDeg: number;
}

export const SceneView = ({ settings, rotationDeg }: Props) => (
  <Svg
    testID="camera-preview"
    style={StyleSheet.absoluteFill}
    width="100%"
    height="100%"
    viewBox={`${-SCENE_SIZE / 2} ${-SCENE_SIZE / 2} ${SCENE_SIZE} ${SCENE_SIZE}`}
    preserveAspectRatio="xMidYMid slice"
  >
    <G transform={`rotate(${rotationDeg}) scale(${settings.deviceZoom})`}>
      {getSceneShapes(settings).map(({ path, colors }, index) => (
        <G key={path}>
          <LinearGradient id={`scene-${index}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
          <Path d={path} fill={`url(#scene-${index})`} />
        </G>
      ))}
    </G>
  </Svg>
);
