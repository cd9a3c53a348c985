import {ROUTES} from '@constants/routeNames';
import Round from './Round';

export default [
  {
    name: ROUTES.ROUND,
    component: Round,
    tile: {icon: 'qrcode-scan', fill: 'primary'},
  },
];
