/** Family, health, study, work and welfare. */
export const LIFE_WORDS = `
nacimiento, nacer, nació, nacido
bebé, recién nacido > nacimiento, niño, infantil
niño, niña, menor, menor de edad, niñez, infantil, infancia, nene, chico
hijo, hija > niño, menor, familiar
joven, juventud, juvenil, adolescente
guardería, jardín infantil, estancia infantil, escuela infantil, sala cuna, cuidado infantil, kínder, preescolar, preprimaria
pensión alimenticia, manutención, cuota alimentaria, pensión de alimentos
madre, mamá, materno, maternidad
padre, papá, paterno, paternidad
madre soltera, monoparental, jefa de hogar, cabeza de familia
esposo, esposa, cónyuge, marido, pareja
esposo, esposa, mamá, papá, hermano, hermana, pariente > familiar, familia
matrimonio, casarme, casarse, casarnos, casar, casamiento, casado, boda
unión de hecho, unión libre, pareja de hecho, concubinato, unión civil, convivencia
soltería, soltero, soltera
divorcio, divorciarme
adoptar, adopción
tutela, custodia, patria potestad, tutor
embarazo, embarazada, gestante, prenatal, parto, maternidad
anticonceptivo, planificación familiar
defunción, muerte, murió, muerto, fallecimiento, falleció, fallecido, difunto, deceso
entierro, enterrar, sepelio, funeral, funerario, inhumación, sepultura
cementerio, panteón, camposanto, nicho, tumba
cremación, incineración, cremar
cadáver, restos, cuerpo
viuda, viudo, viudez, viudedad, sobreviviente, supervivencia
huérfano, orfandad
herencia, heredar, heredero, sucesión, testamento, hereditario
adulto mayor, tercera edad, anciano, persona mayor, vejez, viejito
abuelo, abuela, abuelito, abuelita > adulto mayor, tercera edad, vejez
jubilación, jubilarme, jubilado, pensión, pensionado, retiro, pensionista, clases pasivas
fe de vida, supervivencia, sobrevivencia, prueba de vida
discapacidad, discapacitado, minusvalía, invalidez, incapacidad, movilidad reducida
silla de ruedas, ciego, sordo, autismo, prótesis > discapacidad
pobre, pobreza, bajos recursos, escasos recursos, vulnerable, vulnerabilidad
comida, alimento, alimentación, víveres, despensa, alimentario, alimenticio, comestible
violencia, maltrato, abuso, agresión, golpea, acoso
mujer, femenino, género
médico, doctor
enfermo, enfermedad, chequeo > médico, salud, consulta
salud, sanitario, sanidad
hospital, clínica, centro de salud, sanatorio, consultorio, ambulatorio
medicamento, medicina, fármaco, remedio, farmacéutico, pastilla
farmacia, droguería, botica, establecimiento farmacéutico
droga, estupefaciente, psicotrópico, sustancia controlada
dentista, dental, odontología, odontológico, diente, muela
lentes, gafas, anteojos, óptica
vacuna, vacunación, vacunar, inmunización
análisis, examen, prueba, ensayo, evaluación, test
psicólogo, psicológico, salud mental, terapia, depresión
adicción, adicto, rehabilitación, alcoholismo
enfermera, enfermero, enfermería
seguro social, seguridad social, obra social, seguro médico
maquillaje, cosmético, perfume, champú, producto de belleza
escuela, colegio, centro educativo, establecimiento educativo, instituto, plantel, liceo
estudiar, estudio, educación, educativo, escolar, académico, enseñanza
universidad, universitario, educación superior, facultad
estudiante, alumno, estudiantil
beca, becario, ayuda para estudiar, bolsa de estudio
título, diploma
homologar, homologación, convalidar, convalidación, equiparación, equivalencia, revalidación de estudios, reconocimiento de estudios
validar > homologación, equiparación, reconocimiento, legalización
notas, calificaciones, boletín, certificado de estudios, expediente académico
secundaria, bachillerato, preparatoria, nivel medio, diversificado
maestro, maestra, profesor, profesora, docente, magisterio, catedrático
curso, capacitación, formación, taller, entrenamiento, clase, aprender
pasantía, prácticas, pasante
trabajo, empleo, laboral, trabajar, chamba, laburo, vacante
desempleo, desempleado, paro, cesante, cesantía, sin trabajo
despido, despidieron, despedido, echaron, corrieron
despidieron, despedido, renuncié > desempleo, indemnización, prestaciones laborales
liquidación, finiquito, indemnización, prestaciones laborales
trabajador, empleado, obrero, asalariado
patrón, patrono, empleador, jefe, patronal
funcionario, servidor público, empleado público, trabajador del estado
autónomo, independiente, cuenta propia, monotributo, pequeño contribuyente
empleada doméstica, trabajadora del hogar, servicio doméstico
sindicato, sindical, gremio
vida laboral, historia laboral, tiempo de servicio, semanas cotizadas, récord laboral
ejército, militar, fuerzas armadas, soldado
policía, policial, policíaco
guardia, vigilante, guardaespaldas, seguridad privada, agente de seguridad
deporte, deportivo, deportista, atleta
fútbol, cancha, gimnasio, piscina, estadio > deportivo, instalaciones
artista, artístico, arte
músico, pintor, teatro, danza, concierto > artista, cultural, espectáculo
separarme, separarnos, separación > divorcio
aguinaldo, vacaciones, horas extra, sueldo > prestaciones laborales, derechos laborales
baja médica, licencia médica, incapacidad temporal, reposo
accidente de trabajo, accidente laboral, riesgo de trabajo, seguridad ocupacional
currículum, hoja de vida, cv
oposiciones, concurso público, convocatoria, plaza
ascenso, escalafón, promoción
operarme, cirugía, quirúrgico
radiografía, ecografía, ultrasonido, mamografía > imagen, diagnóstico, examen
sida, vih
covid, coronavirus
vitamina, suplemento, complemento alimenticio
desnutrición, nutrición, nutricional
leer y escribir, alfabetización, analfabeto
pupitre, escritorio, mueble, mobiliario
útiles, cuadernos, material escolar, libros de texto
privado, particular
indígena, pueblos originarios, etnia
idioma, lengua, lingüístico
artesano, artesanía, artesanal
voluntario, voluntariado`;
