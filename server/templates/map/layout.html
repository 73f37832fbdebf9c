<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Карта новостроек</title>
    <link rel="stylesheet" href="static/page.css" />
    <link rel="modulepreload" href="static/page.js" />
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
