{#- The frame of the pages that are shown without a session. -#}
<!doctype html>
<html lang="ru">
<head>
  {% include "back_office/head.html" %}
</head>
<body class="standalone">
  {% include "back_office/brand.html" %}
  <main class="card stack">
    <h1>{% block title %}{% endblock %}</h1>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
