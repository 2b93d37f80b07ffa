import { defineErrorText, defineText } from '@/i18n';

export const [useText] = defineText(
  'reader',
  {
    document: 'Document',
    mode: 'Show the document as',
    pages: 'Pages',
    text: 'Text',
    pageOf: 'Page {{page}} of {{total}}',
    pictureOf: 'Picture of page {{page}}. Choose Text to read it.',
    previous: 'Previous page',
    next: 'Next page',
    jump: 'Go to a page',
    pageNumber: 'Page number',
    pageRange: 'Type a number from 1 to {{total}}.',
    go: 'Go',
    showBox: 'Show where I sign',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    fullScreen: 'Open in full screen',
    share: 'Share the document',
    fromStart: 'Read from page 1',
    textLeavesOut: 'Text only: pictures and layout are under Pages.',
    noText: 'This page has no text. It may be a scan: see it under Pages.',
  },
  {
    document: 'Documento',
    mode: 'Mostrar el documento como',
    pages: 'Páginas',
    text: 'Texto',
    pageOf: 'Página {{page}} de {{total}}',
    pictureOf: 'Imagen de la página {{page}}. Elija Texto para leerla.',
    previous: 'Página anterior',
    next: 'Página siguiente',
    jump: 'Ir a una página',
    pageNumber: 'Número de página',
    pageRange: 'Escriba un número del 1 al {{total}}.',
    go: 'Ir',
    showBox: 'Ver dónde firmo',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    fullScreen: 'Abrir a pantalla completa',
    share: 'Compartir el documento',
    fromStart: 'Leer desde la página 1',
    textLeavesOut: 'Solo texto: las imágenes y el diseño están en Páginas.',
    noText: 'Esta página no tiene texto. Puede ser un escaneo: véala en Páginas.',
  },
);

defineErrorText(
  { unreadable_pdf: 'This document is damaged or needs a password. Share it to try another app.' },
  {
    unreadable_pdf:
      'Este documento está dañado o pide contraseña. Compártalo para probar con otra aplicación.',
  },
);
