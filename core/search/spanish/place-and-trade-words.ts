/** Homes, streets, vehicles, animals, land and business. */
export const PLACE_AND_TRADE_WORDS = `
casa, vivienda, hogar, habitacional
casa, apartamento, piso, terreno, lote > inmueble, propiedad, vivienda
terreno, lote, predio, parcela, finca, solar, tierra
inmueble, propiedad, bienes raíces, inmobiliario
escritura, título de propiedad, escrituración
alquiler, alquilar, arrendamiento, arrendar, arriendo, rentar, inquilino
avalúo, tasación, valuación, valoración, valor catastral
hipoteca, gravamen, hipotecario
construir, construcción, obra, edificar, edificación
remodelar, remodelación, reforma, refacción, mejoramiento
demoler, demolición, derribo, derribar, tumbar
uso de suelo, zonificación, urbanístico
mapa, plano, cartografía, cartográfico, croquis
luz, electricidad, energía eléctrica, eléctrico
panel solar, fotovoltaico, energía solar, eólico > renovable, energía
agua, hídrico, acueducto, agua potable
drenaje, alcantarillado, desagüe, cloaca, aguas residuales, aguas negras, saneamiento
basura, residuo, desecho, desperdicio, escombro
recoger, recogida, recolección
calle, vía pública, carretera, camino, ruta, vial
acera, banqueta, vereda, andén
bache, hueco, hoyo, bacheo, pavimento
alumbrado, farola, luminaria, poste de luz, lámpara
arreglar, reparar, reparación, mantenimiento
talar, tala, cortar árbol, poda, podar, derribo de árbol
talar, tala, cortar árbol > aprovechamiento forestal
árbol, bosque, forestal, arbolado
madera, leña, aserradero > forestal
sembrar árboles, plantar árboles, reforestar, reforestación, plantación
ambiental, medio ambiente, ecológico
contaminación, contaminar, humo, derrame > ambiental, contaminación
ruido, bulla, acústico, sonoro
plaga, fumigar, fumigación
plaguicida, pesticida, insecticida, herbicida, fungicida, agroquímico, veneno
fertilizante, abono
inundación, terremoto, sismo, huracán, deslave, tormenta > desastre, emergencia
clima, meteorológico, pronóstico, climático, lluvia
fiesta, feria, concierto, desfile, festival > evento, espectáculo
filmar, filmación, rodaje, grabar, grabación, película, audiovisual
ruinas, arqueológico, monumento, patrimonio cultural
parque nacional, reserva natural, área protegida
hotel, hospedaje, alojamiento, hostal
turismo, turista, turístico
vehículo, carro, auto, coche, automóvil, automotor, vehicular
moto, motocicleta, motoneta, ciclomotor
moto, camioneta, camión, furgoneta, picop, remolque > vehículo
camión, tráiler, transporte de carga, transporte pesado, flete
bus, autobús, colectivo, ómnibus, microbús, guagua, transporte de pasajeros, transporte público
taxi, remis, mototaxi
conducir, manejar, conducción, conductor, chofer, piloto
licencia de conducir, licencia de manejo, carnet de conducir, permiso de conducir, brevete, pase de conducción, registro de conducir
placa, matrícula, chapa, tablilla
tarjeta de circulación, permiso de circulación, cédula verde, tarjeta de propiedad
revisión técnica, inspección técnica, verificación vehicular, itv, vtv, tecnomecánica
estacionar, estacionamiento, aparcar, aparcamiento, parqueo, parqueadero, parking
grúa, corralón, depósito de vehículos
tránsito, tráfico, vialidad
choque, choqué, accidente, siniestro, colisión
barco, lancha, bote, embarcación, buque, nave, yate
marinero, marino, gente de mar, tripulante
avión, avioneta, aeronave, helicóptero
volar, vuelo, aéreo, aviación, aeronáutico
dron, drone, aeronave no tripulada, rpas
gasolina, combustible, diésel, hidrocarburo, petróleo, petrolero, nafta
gasolinera, estación de servicio, grifo, bencinera
gas, propano, glp, gas licuado
mina, minería, minero, cantera
perro, perrito, cachorro, canino
gato, gatito, felino
perro, perrito, cachorro, gato, gatito, mascota > mascota, animal, animal de compañía
castrar, castración, esterilizar, esterilización
vaca, res, ganado, bovino, vacuno, toro
cerdo, puerco, chancho, marrano, porcino
pollo, gallina, ave, avícola
caballo, yegua, equino
abeja, miel, colmena, apícola, apicultor, apicultura
vaca, ganado, cerdo, pollo, caballo, oveja, cabra, granja > animal, pecuario
ganadería, ganadero, pecuario
loro, tortuga, iguana, mono, animal salvaje, animal exótico > fauna, vida silvestre
matadero, rastro, camal, faena
leche, queso, lácteo
agricultor, campesino, agrícola, agricultura, agropecuario, productor rural
sembrar, siembra, cultivo, cultivar, cosecha
fruta, verdura, hortaliza, flor, planta, maíz, frijol > vegetal, agrícola
regar, riego, irrigación
pescar, pesca, pescador, pesquero
pescado, pez, camarón, marisco, tilapia > hidrobiológico, pesca, acuicultura
cazar, caza, cacería, cazador, cinegético
arma, pistola, revólver, escopeta, rifle, fusil, arma de fuego
portar, portación, porte
bala, munición, cartucho
cohete, pirotecnia, pirotécnico, fuegos artificiales, pólvora
empresa, negocio, compañía, comercio, sociedad, mercantil
tienda, local, restaurante, cafetería, panadería, bar, peluquería > establecimiento, negocio, comercio, empresa
restaurante, cafetería, comedor, panadería, cocina > alimento
abrir, apertura, montar, iniciar, inicio, crear, creación, constituir, constitución, fundar
abrir, montar, crear, fundar > inscripción, registro, funcionamiento
emprender, emprendedor, emprendimiento, pyme, mipyme, microempresa, pequeña empresa
vender, venta, comercializar, comercialización, expendio, vendedor
puesto, ambulante, quiosco, kiosco, tianguis
fabricar, fábrica, fabricación, producir, elaborar, elaboración, manufactura
bodega, almacén, almacenamiento, depósito
alcohol, licor, cerveza, vino, bebida alcohólica
tabaco, cigarro, cigarrillo
letrero, rótulo, cartel, valla, anuncio, publicidad
báscula, balanza, pesa, calibración, metrología
ong, organización no gubernamental, asociación, fundación, sin fines de lucro, no lucrativa
iglesia, templo, religioso, culto
importar, importación, importador, traer del extranjero, traer de otro país
traer, ingresar, meter > importación, ingreso
exportar, exportación, exportador, vender al extranjero, enviar al extranjero, sacar del país
aduana, aduanero, arancelario
licitación, contratación pública, compras públicas, proveedor del estado, contratista
marca, logo, logotipo, nombre comercial, signo distintivo
invento, invención, patentar
derecho de autor, copyright, propiedad intelectual
libro, canción, software > obra, derecho de autor
radio, emisora, radiodifusión, frecuencia
rayos x, radiación, radiactivo, radiológico
químico, tóxico, peligroso
inspección, inspeccionar, supervisión, auditoría, fiscalización
discoteca, antro, boliche, club nocturno, centro nocturno, cantina
peluquería, barbería, salón de belleza, estética
asilo de ancianos, geriátrico, residencia de mayores, hogar de ancianos
rifa, sorteo, lotería, bingo, casino, apuestas, juegos de azar
pozo, perforación, agua subterránea
zanja, excavación, excavar
barda, muro, cerca, cerco, cerramiento
dividir, subdivisión, desmembración, segregación, lotificación, loteo
lindero, deslinde, límite, medición, topográfico
playa, costa, mar, marítimo, litoral
puerto, muelle, portuario
aeropuerto, aeródromo, pista de aterrizaje, helipuerto
tren, ferrocarril, ferroviario, metro
bici, bicicleta, ciclista
antena, torre, repetidora > telecomunicaciones
televisión, tv, cable
vidrios polarizados, lunas polarizadas, cristales tintados
chatarra, desguace, chatarrización
reciclar, reciclaje
orgánico, ecológico
aire acondicionado, refrigeración, refrigerante
ascensor, elevador
bombero, incendio, protección civil`;
