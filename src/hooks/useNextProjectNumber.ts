export { useNextProjectNumber } from './data/photos';
