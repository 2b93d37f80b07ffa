import { fixture } from './fixture';

export const SPANISH = fixture(
  'spanish',
  'es',
  `
1 | Reposición del Documento Nacional de Identidad (DNI) |
2 | Renovación del Documento Nacional de Identidad |
3 | Certificado de nacimiento |
4 | Inscripción de defunción |
5 | Matrimonio civil | Celebración ante el alcalde.
6 | Certificado de antecedentes penales |
7 | Renovación de licencia de conducir |
8 | Traspaso de vehículos |
9 | Impuesto de circulación de vehículos (formulario SAT-4091) |
10 | Modelo 036. Alta en el censo de empresarios |
11 | Modelo 037. Alta simplificada en el censo de empresarios |
12 | Licencia de construcción |
13 | Licencia de funcionamiento de establecimientos comerciales |
14 | Conexión de agua potable |
15 | Recolección de residuos voluminosos | Muebles, colchones y electrodomésticos.
16 | Autorización de tala de árboles |
17 | Pensión por viudez |
18 | Aporte económico del adulto mayor |
19 | Becas de educación superior |
20 | Homologación de títulos extranjeros |
21 | Registro Único de Población |
22 | Pago de infracciones de tránsito |
23 | Esterilización de animales de compañía |
24 | Prestación por desempleo |
25 | Permiso para guardabosques voluntarios |
26 | Autorización de viaje para menores de edad |
27 | Reparación de alumbrado público |
28 | Subsidio de vivienda |
29 | Estudio de casos sociales |`,
  `
code | sat4091 | 9
code | SAT 4091 | 9
code | modelo 036 | 10
acronym | rup | 21
acronym | renovar D.N.I. | 2
accents | INSCRIPCION DE DEFUNCION | 4
accents | conexion agua | 14
typo | lisensia de construcion | 12
typo | antesedentes penales | 6
typo | omologasion | 20
typo | traspaso de veiculo | 8
prefix | licencia de con | 7 12
prefix | cert nac | 3
forms | beca | 19
forms | talar un arbol | 16
forms | construir | 12
joined | guarda bosques | 25
joined | certificadodenacimiento | 3
sentence | perdí mi carnet | 1
sentence | se me venció la licencia de manejar | 7
sentence | quiero casarme | 5
sentence | murió mi papá | 4
sentence | vendí mi carro | 8
sentence | mi hijo va a salir del país | 26
sentence | quiero abrir una tienda | 13
synonym | pagar multa | 22
synonym | castrar a mi gato | 23
synonym | paro | 24
synonym | farola | 27
synonym | bono tercera edad | 18
synonym | casa | 28
description | colchón | 15
absent | renovar pasaporte |
absent | licencia de armas |
absent | divorcio |
absent | permiso de pesca |
absent | cita con el dentista |`,
);
