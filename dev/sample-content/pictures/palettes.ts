export interface Palette {
  /** Varies the layout of a scene. */
  seed: number;
  skyTop: string;
  skyBottom: string;
  light: string;
  wall: string;
  primary: string;
  secondary: string;
  highlight: string;
  foliage: string;
  dark: string;
}

export const PALETTES: Palette[] = [
  {
    seed: 1,
    skyTop: '#7ec4e8',
    skyBottom: '#fdf0d5',
    light: '#fffaf0',
    wall: '#f4dcb8',
    primary: '#d1495b',
    secondary: '#2a7f8e',
    highlight: '#f6b93b',
    foliage: '#4f9d69',
    dark: '#2b3a4a',
  },
  {
    seed: 2,
    skyTop: '#f08a76',
    skyBottom: '#ffe3a3',
    light: '#fff6e9',
    wall: '#f6c9a8',
    primary: '#1f6f6b',
    secondary: '#d96c3f',
    highlight: '#ffc857',
    foliage: '#6a994e',
    dark: '#3d2c3e',
  },
  {
    seed: 3,
    skyTop: '#4a4e9e',
    skyBottom: '#f5b5c0',
    light: '#fdf3f0',
    wall: '#dccbe6',
    primary: '#5b4b9a',
    secondary: '#e0718a',
    highlight: '#ffd27d',
    foliage: '#3f8579',
    dark: '#25234a',
  },
  {
    seed: 4,
    skyTop: '#8fd3d0',
    skyBottom: '#f3fae6',
    light: '#fcfdf5',
    wall: '#cfe5d3',
    primary: '#e07a3f',
    secondary: '#3d7a5f',
    highlight: '#f4cd55',
    foliage: '#62a85a',
    dark: '#24403a',
  },
  {
    seed: 5,
    skyTop: '#5b9bd5',
    skyBottom: '#e4f1fb',
    light: '#fbfcff',
    wall: '#cddff0',
    primary: '#24558f',
    secondary: '#e8604c',
    highlight: '#f9c74f',
    foliage: '#8aa646',
    dark: '#1d2d44',
  },
];
