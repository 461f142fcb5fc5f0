import type { legal as english } from '../en/legal';
import type { Translation } from '../types';

export const legal: Translation<typeof english> = {
  terms: {
    title: 'Términos de uso',
    short: 'Términos',
    service: {
      title: 'Qué es Overline',
      text: 'Overline muestra estadísticas deportivas junto a las líneas que ofrecen las casas de apuestas. Es solo informativo. No es una casa de apuestas, no acepta apuestas ni da asesoría financiera o de apuestas.',
    },
    adults: {
      title: 'Solo para adultos',
      text: 'Debes tener 18 años o más para usar Overline. Las leyes sobre el juego, y la edad legal, dependen de dónde estés, y cumplirlas es tu responsabilidad.',
    },
    figures: {
      title: 'Sin garantías',
      text: 'Los aciertos y las tendencias cuentan partidos pasados y no predicen el siguiente. Las cuotas, las estadísticas y los reportes de lesiones pueden llegar tarde o con errores, y una casa puede resolver una línea de otra forma. Overline se ofrece tal cual; hasta donde la ley lo permite, no respondemos por pérdidas derivadas de tus decisiones.',
    },
    account: {
      title: 'Tu cuenta',
      text: 'Inicias sesión con un código enviado a tu correo, así que protégelo. Cada cuenta es para una persona. Puedes eliminar la tuya cuando quieras en Ajustes.',
    },
    plans: {
      title: 'Planes y pruebas',
      text: 'Tu tienda de apps cobra Premium al precio indicado al comprar y lo renueva hasta que lo canceles allí. La prueba gratis se da una vez por cuenta y pasa a ser un plan de pago si no cancelas antes de que termine. Los reembolsos siguen las reglas de la tienda. Eliminar la app o tu cuenta no cancela un plan.',
    },
    use: {
      title: 'Uso permitido',
      text: 'Overline es para tu uso personal. No copies su contenido de forma masiva, no lo revendas ni interfieras con el servicio. Podemos cerrar las cuentas que lo hagan.',
    },
    names: {
      title: 'Sin afiliación',
      text: 'Overline no tiene afiliación ni respaldo de ninguna liga, equipo, jugador o casa de apuestas. Sus nombres aparecen solo para identificarlos.',
    },
  },
  privacy: {
    title: 'Política de privacidad',
    short: 'Privacidad',
    kept: {
      title: 'Qué guardamos',
      text: 'Puedes explorar sin cuenta. Si inicias sesión, guardamos tu correo, tus ajustes, que confirmaste tu edad, tus selecciones y favoritos, y tus planes con la referencia de la tienda. Con las notificaciones activadas, podemos guardar la dirección de este teléfono para enviarlas. Nunca vemos tus datos de pago.',
    },
    phone: {
      title: 'Qué se queda en tu teléfono',
      text: 'Tu año de nacimiento se comprueba en el teléfono y nunca se nos envía. La app guarda tu sesión y lo último que viste, para funcionar sin conexión. Al cerrar sesión, tus selecciones y favoritos se borran del teléfono.',
    },
    use: {
      title: 'Cómo lo usamos',
      text: 'Usamos tu correo para enviarte códigos de acceso, y lo demás para mantener tu cuenta y avisarte del resultado de tus selecciones. Contamos por poco tiempo los intentos de acceso por correo y dirección de red, para evitar abusos.',
    },
    sharing: {
      title: 'Quién más lo ve',
      text: 'No vendemos tus datos ni los compartimos con casas de apuestas, y la app no tiene anuncios ni rastreadores. Solo los servicios que llevan nuestros correos, notificaciones y compras reciben lo necesario para hacerlo.',
    },
    erasing: {
      title: 'Eliminar tus datos',
      text: 'Eliminar cuenta, en Ajustes, borra de inmediato tu cuenta, selecciones, favoritos y planes, y cierra todas tus sesiones. Los avisos de resultados se borran a los 30 días en cualquier caso.',
    },
  },
};
